from datetime import datetime, time

from candeia.accounts.models import Role
from candeia.config import get_settings
from candeia.database import db
from candeia.villas.models import (
    ApplicationRow,
    JoinRequestRow,
    MeetingRow,
    VillaMemberRow,
    VillaRow,
)
from dev.server.seed.context import SeedContext

SATURDAY = 5
# name, coordinator, region, latitude, longitude, other members
_VILLAS = (
    ("Villa Ipê Amarelo", "coordinator", "4113700", -23.33, -51.18, "member marina lucia davi"),
    ("Villa Araucária", "teresa", "4122404", -23.31, -51.37, "lucia davi"),
    ("Villa Sabiá", "davi", "4101903", -23.37, -50.84, "teresa"),
    ("Villa Capibaribe", "julia", "2611606", -8.04, -34.91, ""),
)
_DESCRIPTIONS = {
    "Villa Ipê Amarelo": (
        "Families with children from 4 to 14. We meet on Saturday mornings for poetry, "
        "nature study and a shared picnic. Babies and grandparents are welcome.",
        "Famílias com crianças de 4 a 14 anos. Nos encontramos aos sábados de manhã para "
        "poesia, estudo da natureza e piquenique. Bebês e avós são bem-vindos.",
    ),
    "Villa Araucária": (
        "A small group that walks, sketches and keeps nature notebooks, rain or shine.",
        "Um grupo pequeno que caminha, desenha e cuida de cadernos da natureza, com sol ou chuva.",
    ),
    "Villa Sabiá": (
        "For families with older children: recitals, book talks and a play at the end of the year.",
        "Para famílias com filhos maiores: saraus, conversas sobre livros e teatro no fim do ano.",
    ),
    "Villa Capibaribe": (
        "We are just starting, with mornings by the river for children who are learning to read.",
        "Estamos começando, com manhãs à beira do rio para crianças em alfabetização.",
    ),
}


def seed_villas(context: SeedContext) -> None:
    villas = []
    for index, (name, coordinator_key, region_id, lat, lng, member_keys) in enumerate(_VILLAS):
        coordinator = context.users[coordinator_key]
        coordinator.role = Role.COORDINATOR
        villa = VillaRow(
            coordinator=coordinator,
            name=name,
            region_id=region_id,
            lat=lat,
            lng=lng,
            area_radius_km=10 if index else 5,
            description=context.choose_text(*_DESCRIPTIONS[name]),
        )
        db.session.add(villa)
        db.session.flush()
        for key in [coordinator_key, *member_keys.split()]:
            db.session.add(VillaMemberRow(villa_id=villa.id, user_id=context.users[key].id))
        _add_meetings(context, villa, week_offset=index)
        villas.append(villa)
    _add_pending_requests(context, villas)


def _add_meetings(context: SeedContext, villa: VillaRow, week_offset: int) -> None:
    first_day_offset = (SATURDAY - context.today.weekday() - 1) % 7 + 1 + 7 * week_offset
    agenda = (
        (
            context.choose_text("Poetry picnic", "Piquenique de poesia"),
            context.choose_text("Botanical Garden, by the lake", "Jardim Botânico, junto ao lago"),
            context.choose_text("Each child recites one poem.", "Cada criança recita um poema."),
        ),
        (
            context.choose_text("Nature walk", "Caminhada na mata"),
            context.choose_text("Municipal Park, main gate", "Parque Municipal, portão principal"),
            context.choose_text("Bring a notebook and a hat.", "Tragam caderno e chapéu."),
        ),
    )
    for index, (title, address, notes) in enumerate(agenda):
        day = context.get_date(first_day_offset + 14 * index)
        starts_at = datetime.combine(day, time(9, 30), get_settings().publisher_time_zone)
        db.session.add(
            MeetingRow(
                villa_id=villa.id, starts_at=starts_at, title=title, address=address, notes=notes
            )
        )


def _add_pending_requests(context: SeedContext, villas: list[VillaRow]) -> None:
    introduction = context.choose_text(
        "We have two girls, 6 and 9, and would love some company on Saturdays.",
        "Temos duas meninas, de 6 e 9 anos, e adoraríamos companhia aos sábados.",
    )
    for villa, key in ((villas[0], "teresa"), (villas[1], "member")):
        db.session.add(
            JoinRequestRow(villa_id=villa.id, user=context.users[key], introduction=introduction)
        )
    db.session.add(
        ApplicationRow(
            user=context.users["lucia"],
            region_id="4101507",
            proposed_name="Villa Bem-te-vi",
            description=context.choose_text(
                "A monthly morning of reading aloud and crafts at the town library.",
                "Uma manhã por mês de leitura em voz alta e artesanato na biblioteca da cidade.",
            ),
            experience=context.choose_text(
                "Six years teaching three children at home, and two leading a book club.",
                "Seis anos ensinando três filhos em casa e dois à frente de um clube do livro.",
            ),
        )
    )
