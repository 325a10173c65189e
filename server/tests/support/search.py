from margent.content.readable import ReadableContent
from margent.content.service import store_content
from margent.core.database import db
from tests.support.factories import create_highlight, create_item

DECISION_TEXTS = [
    "When you cannot know how things will turn out, pick the path whose worst case you can bear.",
    "A good choice can still end badly. Judge the bet by what you knew at the time.",
    "Choosing under uncertainty means thinking in probabilities and listing the possible outcomes.",
]
SLEEP_TEXTS = [
    "A short nap after lunch restores alertness, but doze for an hour and you wake up groggy.",
    "If you have been lying awake for twenty minutes, leave the bed and return when drowsy.",
    "In deep sleep the brain rinses away the waste of the day.",
    "People who sleep five hours a night are as tired as those who stay awake until morning.",
]
ASTRONOMY_TEXTS = [
    "Galileo pointed his telescope at Jupiter and saw four moons in orbit.",
    "The farther away a galaxy lies, the faster its stars rush away from our planet.",
    "Seen from beyond Neptune, the Earth is a speck beside the sun.",
    "A comet returns to the inner solar system once in each long orbit.",
]


def create_highlights(user, texts):
    """Store each of `texts` as the highlight of its own item."""
    return [create_highlight(user, text=text) for text in texts]


def create_article(user, paragraphs, **values):
    article = create_item(user, type="article", **values)
    replace_content(article, paragraphs)
    return article


def replace_content(item, paragraphs):
    store_content(item, ReadableContent(html="".join(f"<p>{text}</p>" for text in paragraphs)))
    db.session.commit()


def search_library(client, query, mode):
    response = client.get("/search", query_string={"query": query, "mode": mode})
    assert response.status_code == 200, response.json
    return response.json


def find_highlight_texts(client, query, mode):
    return [highlight["text"] for highlight in search_library(client, query, mode)["highlights"]]
