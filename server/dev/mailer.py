class ConsoleMailer:
    """Prints each sign-in code instead of sending it, and keeps the last one for each address."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    async def send_sign_in_code(self, email: str, code: str) -> None:
        self.codes_by_email[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)
