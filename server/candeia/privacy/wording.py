"""User-facing text of the deletion page."""

from candeia.schemas import Language

DELETION_WORDING = {
    Language.ENGLISH: {
        "title": "Request data deletion",
        "explanation": (
            "Within 30 days we delete your account and everything in it: children, records, "
            "photos, plan, posts, comments, messages, assistant history and support requests. "
            "Until then, you can cancel in the app."
        ),
        "email_label": "Email",
        "password_label": "Password",
        "confirmation_label": "Type DELETE to confirm",
        "submit": "Request deletion",
        "confirmation_mismatch": "Type DELETE in capital letters.",
        "invalid_credentials": "The email or the password is not right.",
        "rate_limited": "Too many attempts. Please wait a while and try again.",
        "done_title": "Deletion requested",
        "done_body": "Your account and its data will be deleted by {date.day} {date:%B %Y}.",
    },
    Language.PORTUGUESE: {
        "title": "Pedir a exclusão dos dados",
        "explanation": (
            "Em até 30 dias excluímos sua conta e tudo o que há nela: crianças, registros, fotos, "
            "planejamento, publicações, comentários, mensagens, histórico do assistente e pedidos "
            "de suporte. Até lá, você pode cancelar pelo aplicativo."
        ),
        "email_label": "E-mail",
        "password_label": "Senha",
        "confirmation_label": "Digite DELETE para confirmar",
        "submit": "Pedir exclusão",
        "confirmation_mismatch": "Digite DELETE em letras maiúsculas.",
        "invalid_credentials": "O e-mail ou a senha não confere.",
        "rate_limited": "Tentativas demais. Espere um pouco e tente de novo.",
        "done_title": "Exclusão solicitada",
        "done_body": "Sua conta e seus dados serão excluídos até {date:%d/%m/%Y}.",
    },
}
