from tests.support.factories import create_highlight, create_item, create_user
from tests.support.search import ASTRONOMY_TEXTS, SLEEP_TEXTS, create_article, create_highlights


def ask_question(client, question, **fields):
    return client.post("/ask", json={"question": question, **fields}).json


def list_cited_texts(answer):
    return [citation["text"] for citation in answer["citations"]]


def test_answer_quotes_and_cites_the_relevant_highlight(client, user):
    highlight, _ = create_highlights(user, [SLEEP_TEXTS[0], ASTRONOMY_TEXTS[0]])

    answer = ask_question(client, "How long should a nap be?")

    assert (answer["mode"], answer["answer"]) == ("extractive", f"{SLEEP_TEXTS[0]} [1]")
    assert [citation["highlightId"] for citation in answer["citations"]] == [str(highlight.id)]


def test_uncovered_question_has_no_answer(client, user):
    create_highlights(user, SLEEP_TEXTS)

    answer = ask_question(client, "What is the capital of Mongolia?")

    assert (answer["answer"], answer["citations"]) == (None, [])


def test_question_about_an_item_cites_only_that_item(client, user):
    create_highlights(user, [SLEEP_TEXTS[3]])
    article = create_article(user, [SLEEP_TEXTS[2], ASTRONOMY_TEXTS[0]])

    answer = ask_question(client, "Why do we sleep?", itemId=str(article.id))

    assert list_cited_texts(answer) == [SLEEP_TEXTS[2]]


def test_request_for_a_summary_cites_typical_passages_of_the_item(client, user):
    article = create_article(user, [*ASTRONOMY_TEXTS, SLEEP_TEXTS[0]])

    answer = ask_question(client, "What is this about?", itemId=str(article.id))

    assert len(set(list_cited_texts(answer)) & set(ASTRONOMY_TEXTS)) == 3


def test_question_that_names_an_author_cites_only_that_author(client, user):
    create_highlight(user, create_item(user, author="Seneca"), text=SLEEP_TEXTS[2])
    create_highlight(user, text=SLEEP_TEXTS[3])

    answer = ask_question(client, "what does seneca say about sleep")

    assert list_cited_texts(answer) == [SLEEP_TEXTS[2]]


def test_highlighted_sentence_is_cited_once_as_the_highlight(client, user):
    article = create_article(user, [SLEEP_TEXTS[0]])
    highlight = create_highlight(user, article, text=SLEEP_TEXTS[0])

    answer = ask_question(client, "How long should a nap be?")

    assert [citation["highlightId"] for citation in answer["citations"]] == [str(highlight.id)]


def test_item_of_another_account_is_not_found(client):
    article = create_article(create_user(), SLEEP_TEXTS)

    assert ask_question(client, "Why do we sleep?", itemId=str(article.id))["code"] == "not_found"
