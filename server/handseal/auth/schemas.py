from handseal.accounts.schemas import User
from handseal.schemas import ApiModel, Language, RequestModel


class CodeRequest(RequestModel):
    email: str
    language: Language = Language.EN


class CodeVerification(RequestModel):
    email: str
    code: str


class EmailChange(CodeVerification):
    language: Language = Language.EN


class SignInResult(ApiModel):
    token: str
    user: User
