"""The player response, which the player API returns and the watch page embeds."""

from pydantic import AliasPath, Field

from margent.content.external_schema import ExternalSchema


class CaptionTrack(ExternalSchema):
    base_url: str
    language_code: str = ""
    kind: str = ""

    @property
    def is_automatic(self) -> bool:
        return self.kind == "asr"


class AudioTrack(ExternalSchema):
    audio_track_id: str = ""
    """A language tag and a number, such as "en-US.10". Only dubbed videos have one."""
    default_caption_track_index: int | None = None


class TrackList(ExternalSchema):
    caption_tracks: list[CaptionTrack] = Field(default_factory=list)
    audio_tracks: list[AudioTrack] = Field(default_factory=list)
    default_audio_track_index: int = 0

    def select_caption_track(self) -> CaptionTrack | None:
        """Prefer the spoken language, and then captions that a person wrote."""
        language = _get_primary_language(self._find_spoken_language())
        return min(
            self.caption_tracks,
            key=lambda track: (
                _get_primary_language(track.language_code) != language,
                track.is_automatic,
            ),
            default=None,
        )

    def _find_spoken_language(self) -> str:
        audio_tracks = dict(enumerate(self.audio_tracks))
        audio_track = audio_tracks.get(self.default_audio_track_index, AudioTrack())
        candidates = [
            audio_track.audio_track_id.partition(".")[0],
            *(track.language_code for track in self.caption_tracks if track.is_automatic),
            *(
                track.language_code
                for index, track in enumerate(self.caption_tracks)
                if index == audio_track.default_caption_track_index
            ),
        ]
        return next(filter(None, candidates), "en")


class VideoDetails(ExternalSchema):
    title: str = ""
    author: str = ""
    short_description: str = ""
    length_seconds: int | None = None


class PlayerResponse(ExternalSchema):
    status: str = Field(default="OK", validation_alias=AliasPath("playabilityStatus", "status"))
    video_details: VideoDetails = Field(default_factory=VideoDetails)
    track_list: TrackList = Field(
        default_factory=TrackList,
        validation_alias=AliasPath("captions", "playerCaptionsTracklistRenderer"),
    )


def _get_primary_language(language_tag: str) -> str:
    return language_tag.partition("-")[0]
