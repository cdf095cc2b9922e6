"""The declarative base and the column types that behave alike on MySQL and MariaDB."""

import hashlib
from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import uuid4

from sqlalchemy import JSON, Dialect, Enum, ForeignKey, MetaData, String, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, mapped_column

# The binary collation makes ids, subjects and tokens case-sensitive. No query compares prose.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}
ID_LENGTH = 36
HASH_LENGTH = 64


def generate_id() -> str:
    return str(uuid4())


def compute_hash(*parts: str) -> str:
    return hashlib.sha256("\n".join(parts).encode()).hexdigest()


class UtcDateTime(TypeDecorator[datetime]):
    """MySQL drops an offset without converting, so values are converted to UTC first."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


class DateTuple(TypeDecorator[tuple[date, ...]]):
    impl = JSON
    cache_ok = True

    def process_bind_param(self, value: tuple[date, ...] | None, dialect: Dialect) -> list[str]:
        return [day.isoformat() for day in value or ()]

    def process_result_value(self, value: list[str] | None, dialect: Dialect) -> tuple[date, ...]:
        return tuple(map(date.fromisoformat, value or ()))


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: String(255),
        datetime: UtcDateTime,
        tuple[date, ...]: DateTuple,
        list[str]: JSON,
        list[int]: JSON,
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_list_enum_values),
    }
    __table_args__: Any = TABLE_OPTIONS


PrimaryId = Annotated[str, mapped_column(String(ID_LENGTH), primary_key=True, default=generate_id)]
UserId = Annotated[
    str, mapped_column(String(ID_LENGTH), ForeignKey("users.id", ondelete="CASCADE"), index=True)
]
