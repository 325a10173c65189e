"""Topics: labeled clusters that connect highlights and items from different sources."""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from margent.accounts.models import User
from margent.core.database import db
from margent.search.clustering import find_clusters
from margent.search.embedder import FloatArray, normalize_vectors
from margent.search.indexing import index_recent_changes
from margent.search.models import Passage
from margent.search.schemas import Topic, TopicsResponse
from margent.search.topic_labels import select_keywords, select_label_words
from margent.search.vector_store import PassageScope, decode_embeddings

MIN_MEMBER_COUNT = 10
MIN_SOURCE_COUNT = 2
MAX_HIGHLIGHT_PASSAGE_COUNT = 20_000
MAX_CONTENT_PASSAGE_COUNT = 10_000
# An item is represented by the opening of its content.
PASSAGE_COUNT_PER_ITEM = 10
# The most typical members of a cluster supply its keywords.
LABELED_MEMBER_COUNT = 100


@dataclass(frozen=True)
class Member:
    """A highlight or, when `highlight_id` is None, the content of an item."""

    item_id: UUID
    highlight_id: UUID | None
    text: str
    vector: FloatArray


def discover_topics(user: User) -> TopicsResponse:
    index_recent_changes(user)
    members = _load_members(user.id)
    if len(members) < MIN_MEMBER_COUNT or len(_list_item_ids(members)) < MIN_SOURCE_COUNT:
        return TopicsResponse(topics=[], is_library_too_small=True)

    vectors = normalize_vectors([member.vector for member in members])
    clusters = [[members[index] for index in indexes] for indexes in find_clusters(vectors)]
    clusters = [cluster for cluster in clusters if len(_list_item_ids(cluster)) >= MIN_SOURCE_COUNT]
    topics = _label_clusters(sorted(clusters, key=len, reverse=True))
    return TopicsResponse(topics=topics, is_library_too_small=False)


def _label_clusters(clusters: list[list[Member]]) -> list[Topic]:
    topics = []
    used_words: set[str] = set()
    for cluster in clusters:
        centroid = normalize_vectors(sum(member.vector for member in cluster))
        texts = [member.text for member in cluster[:LABELED_MEMBER_COUNT]]
        keywords = select_keywords(texts, centroid)
        label_words = select_label_words(centroid, keywords, used_words)
        if not label_words:
            continue
        used_words.update(label_words)
        topic = Topic(
            label=" and ".join(label_words).capitalize(),
            keywords=keywords,
            highlight_ids=[member.highlight_id for member in cluster if member.highlight_id],
            item_ids=_list_item_ids(cluster),
        )
        topics.append(topic)
    return topics


def _list_item_ids(members: list[Member]) -> list[UUID]:
    """Return the items of `members`, starting with the one that has the most."""
    return [item_id for item_id, _ in Counter(member.item_id for member in members).most_common()]


def _load_members(user_id: UUID) -> list[Member]:
    """Return the most recently indexed highlights and items that have a known word."""
    passages = select(Passage.item_id, Passage.highlight_id, Passage.text, Passage.embedding)
    passages = passages.order_by(Passage.id.desc())
    position = func.row_number().over(partition_by=Passage.item_id, order_by=Passage.id)
    content = (
        select(Passage.id, position.label("position"))
        .where(PassageScope(user_id, ("content",)).build_condition())
        .subquery()
    )
    is_opening = Passage.id.in_(
        select(content.c.id).where(content.c.position <= PASSAGE_COUNT_PER_ITEM)
    )
    is_highlight = PassageScope(user_id, ("highlight",)).build_condition()
    rows = [
        *db.session.execute(passages.where(is_highlight).limit(MAX_HIGHLIGHT_PASSAGE_COUNT)),
        *db.session.execute(passages.where(is_opening).limit(MAX_CONTENT_PASSAGE_COUNT)),
    ]

    vectors = decode_embeddings([row.embedding for row in rows])
    row_indexes: dict[tuple[UUID, UUID | None], list[int]] = {}
    for index, row in enumerate(rows):
        row_indexes.setdefault((row.item_id, row.highlight_id), []).append(index)
    members = [
        Member(
            item_id,
            highlight_id,
            text=" ".join(rows[index].text for index in indexes),
            vector=normalize_vectors(vectors[indexes].sum(axis=0)),
        )
        for (item_id, highlight_id), indexes in row_indexes.items()
    ]
    return [member for member in members if member.vector.any()]
