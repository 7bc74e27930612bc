from akilda.schemas import ApiModel, Text


class Handshake(ApiModel):
    """The client's first message. A guest sends a null token."""

    token: Text | None
