from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, ConfigDict, Field

from akilda.editor_errors import RuleError
from akilda.schemas import ApiModel, Text

MAX_PASSWORD_LENGTH = 200


def normalize_email(value: str) -> str:
    try:
        email = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise RuleError(str(error), "Geçerli bir e-posta adresi yazın.") from error
    return email.normalized.lower()


Email = Annotated[Text, Field(max_length=254), AfterValidator(normalize_email)]
NewPassword = Annotated[str, Field(min_length=12, max_length=MAX_PASSWORD_LENGTH)]


class Editor(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    email: str
    name: str
    is_active: bool
    has_password: bool


class Credentials(ApiModel):
    email: Email
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordChange(ApiModel):
    token: Text = Field(max_length=200)
    password: NewPassword


class Invitation(ApiModel):
    name: Text = Field(max_length=80)
    email: Email


class NewEditor(Invitation):
    password: NewPassword


class EditorChange(ApiModel):
    is_active: bool
