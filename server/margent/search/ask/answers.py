import logging
from uuid import UUID

from margent.accounts.models import User
from margent.core.database import db
from margent.library.models import Item
from margent.search.ask.extractive import compose_extractive_answer
from margent.search.ask.generated import NOT_COVERED_REPLY, build_prompt, parse_reply
from margent.search.ask.sources import retrieve_sources
from margent.search.ask.text_generator import GenerationError, TextGenerator, get_text_generator
from margent.search.indexing import index_recent_changes
from margent.search.schemas import AnswerMode, AnswerSegment, AskResponse, Citation
from margent.sync.lookup import get_merge_target, get_record

logger = logging.getLogger(__name__)


def answer_question(user: User, question: str, item_id: UUID | None) -> AskResponse:
    """Answer from the item `item_id` of `user`, or from the whole library if it is None."""
    if item_id is not None:
        item_id = get_merge_target(get_record(Item, user.id, item_id)).id
    index_recent_changes(user)
    retrieval = retrieve_sources(user.id, question, item_id)
    if not retrieval.sources:
        return _build_response("extractive", segments=[], sources=[])

    if generator := get_text_generator():
        prompt = build_prompt(user.ai_instructions, retrieval.sources, question)
        # Return the connection to the pool before the slow request.
        db.session.commit()
        if response := _generate_response(generator, prompt, retrieval.sources):
            return response
    return _build_response("extractive", compose_extractive_answer(retrieval), retrieval.sources)


def _generate_response(
    generator: TextGenerator, prompt: str, sources: list[Citation]
) -> AskResponse | None:
    """Return None if `generator` fails or its reply cites none of `sources`."""
    try:
        reply = generator.generate_text(prompt).strip()
    except GenerationError:
        logger.exception("Text generation failed; using the extractive answer")
        return None
    if reply.startswith(NOT_COVERED_REPLY):
        return _build_response("generated", segments=[], sources=[])
    response = _build_response("generated", parse_reply(reply, len(sources)), sources)
    return response if response.citations else None


def _build_response(
    mode: AnswerMode, segments: list[AnswerSegment], sources: list[Citation]
) -> AskResponse:
    """Keep the cited `sources`, renumbered from 1 in the order of their first citation."""
    cited_numbers = [number for segment in segments for number in segment.citation_numbers]
    new_numbers = {number: index + 1 for index, number in enumerate(dict.fromkeys(cited_numbers))}
    renumbered_segments = [
        AnswerSegment(
            text=segment.text,
            citation_numbers=[new_numbers[number] for number in segment.citation_numbers],
        )
        for segment in segments
    ]
    return AskResponse(
        mode=mode,
        answer=" ".join(map(_format_segment, renumbered_segments)) or None,
        segments=renumbered_segments,
        citations=[
            sources[number - 1].model_copy(update={"number": new_number})
            for number, new_number in new_numbers.items()
        ],
    )


def _format_segment(segment: AnswerSegment) -> str:
    return " ".join([segment.text, *(f"[{number}]" for number in segment.citation_numbers)])
