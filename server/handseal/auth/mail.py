from handseal.schemas import Language
from handseal.services import Mail

SUBJECT_TEMPLATES = {
    Language.EN: "{code} is your Handseal code",
    Language.FR: "{code} est votre code Handseal",
    Language.DE: "{code} ist Ihr Handseal-Code",
}
TEXT_TEMPLATES = {
    Language.EN: (
        "Your Handseal sign-in code is {code}.\n\n"
        "Enter it in the app within {minutes} minutes. It works once. Don't share it with anyone.\n\n"
        "If you didn't ask for a code, you can ignore this e-mail.\n"
    ),
    Language.FR: (
        "Votre code de connexion Handseal est {code}.\n\n"
        "Saisissez-le dans l'application dans les {minutes} minutes. Il ne sert qu'une fois. "
        "Ne le communiquez à personne.\n\n"
        "Si vous n'avez pas demandé de code, vous pouvez ignorer cet e-mail.\n"
    ),
    Language.DE: (
        "Ihr Anmeldecode für Handseal lautet {code}.\n\n"
        "Geben Sie ihn innerhalb von {minutes} Minuten in der App ein. Er gilt nur einmal. "
        "Geben Sie ihn nicht weiter.\n\n"
        "Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.\n"
    ),
}


def create_code_mail(email: str, code: str, lifetime_minutes: int, language: Language) -> Mail:
    return Mail(
        to=email,
        subject=SUBJECT_TEMPLATES[language].format(code=code),
        text=TEXT_TEMPLATES[language].format(code=code, minutes=lifetime_minutes),
    )
