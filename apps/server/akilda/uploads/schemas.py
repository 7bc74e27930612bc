from akilda.schemas import ApiModel


class UploadedMedia(ApiModel):
    url: str
    duration_sec: int | None = None
    poster_url: str | None = None
