from handseal.mail.layout import MailContent, render_mail
from handseal.schemas import Language
from handseal.services import Mail

CODE_TEXTS = {
    Language.EN: {
        "subject": "{code} is your Handseal code",
        "heading": "Your sign-in code",
        "instruction": "Enter this code in the app within {minutes} minutes. It works once.",
        "note": "If you didn’t ask for a code, you can ignore this e-mail.",
    },
    Language.FR: {
        "subject": "{code} est votre code Handseal",
        "heading": "Votre code de connexion",
        "instruction": "Saisissez ce code dans l’application sous {minutes} minutes. Il ne sert qu’une fois.",
        "note": "Si vous n’avez pas demandé de code, vous pouvez ignorer cet e-mail.",
    },
    Language.DE: {
        "subject": "{code} ist Ihr Handseal-Code",
        "heading": "Ihr Anmeldecode",
        "instruction": "Geben Sie diesen Code innerhalb von {minutes} Minuten in der App ein. Er gilt nur einmal.",
        "note": "Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.",
    },
}


def create_code_mail(email: str, code: str, lifetime_minutes: int, language: Language) -> Mail:
    texts = CODE_TEXTS[language]
    content = MailContent(
        subject=texts["subject"].format(code=code),
        heading=texts["heading"],
        paragraphs=[texts["instruction"].format(minutes=lifetime_minutes)],
        code=code,
        notes=[texts["note"]],
    )
    return render_mail(email, language, content)
