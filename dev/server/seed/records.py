import json
from pathlib import Path

from candeia.sync.models import CollectionName
from dev.server.seed.context import SeedContext, create_entity, upload_photo


def seed_records(context: SeedContext) -> None:
    member = context.users["member"]
    sample = json.loads(Path(__file__).with_name("records.json").read_text(encoding="utf-8"))
    for child in sample["children"]:
        learning_style, interests = child[context.language]
        context.child_ids[child["name"]] = create_entity(
            member,
            CollectionName.CHILDREN,
            {
                "name": child["name"],
                "birthDate": context.get_date(-child["ageInDays"]),
                "stage": child["stage"],
                "learningStyle": learning_style,
                "interests": interests,
            },
        )
    for record in reversed(sample["records"]):
        day_offset, child_name, subject, photo_name = record["meta"]
        title, body = record[context.language]
        create_entity(
            member,
            CollectionName.RECORDS,
            {
                "childId": context.child_ids[child_name],
                "date": context.get_date(day_offset),
                "subject": subject,
                "title": title,
                "body": body,
                "photoPath": upload_photo(member, photo_name) if photo_name else None,
            },
        )
