"""User-facing text of the password reset mail and page."""

from candeia.schemas import Language

RESET_WORDING = {
    Language.ENGLISH: {
        "mail_subject": "Reset your Candeia password",
        "mail_body": "We received a request to reset the password of your Candeia account.",
        "mail_action": "Choose a new password",
        "mail_footer": (
            "The link works once and expires in one hour. If you did not ask for it, ignore this "
            "message: your password stays the same."
        ),
        "form_title": "Choose a new password",
        "password_label": "New password",
        "password_hint": "At least 8 characters.",
        "confirmation_label": "Repeat the new password",
        "submit": "Save password",
        "open_app": "Open Candeia",
        "invalid_length": "Use between 8 and 128 characters.",
        "mismatch": "The two passwords are different.",
        "done_title": "Password changed",
        "done_body": "Open Candeia and sign in with your new password.",
        "expired_title": "This link no longer works",
        "expired_body": (
            "It has expired or was already used. Open Candeia and tap “Forgot your password?” to "
            "get a new one."
        ),
    },
    Language.PORTUGUESE: {
        "mail_subject": "Redefina sua senha do Candeia",
        "mail_body": "Recebemos um pedido para redefinir a senha da sua conta no Candeia.",
        "mail_action": "Escolher nova senha",
        "mail_footer": (
            "O link funciona uma única vez e expira em uma hora. Se você não fez o pedido, ignore "
            "esta mensagem: sua senha continua a mesma."
        ),
        "form_title": "Escolha uma nova senha",
        "password_label": "Nova senha",
        "password_hint": "Pelo menos 8 caracteres.",
        "confirmation_label": "Repita a nova senha",
        "submit": "Salvar senha",
        "open_app": "Abrir o Candeia",
        "invalid_length": "Use de 8 a 128 caracteres.",
        "mismatch": "As duas senhas são diferentes.",
        "done_title": "Senha alterada",
        "done_body": "Abra o Candeia e entre com a nova senha.",
        "expired_title": "Este link não funciona mais",
        "expired_body": (
            "Ele expirou ou já foi usado. Abra o Candeia e toque em “Esqueceu a senha?” para "
            "receber outro."
        ),
    },
}
