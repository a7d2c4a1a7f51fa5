"""The types that declare a synced table."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from sqlalchemy import Table

from rostrum.models.base import Model, SyncedModel
from rostrum.sync.records.base import SyncedRecord
from rostrum.sync.scopes import ScopeKind
from rostrum.sync.write_rules import WriteRule

# A database row, keyed by column name.
Row = dict[str, Any]


@dataclass(frozen=True, eq=False)
class Reference:
    """A column that holds the id of a record in the same scope."""

    column: str
    target: "SyncedTable"
    # Deleting a parent deletes the referring record; any other reference becomes NULL.
    is_parent: bool = False
    max_child_count: int | None = None


@dataclass(frozen=True, eq=False)
class SyncedTable:
    name: str
    model: type[SyncedModel]
    schema: type[SyncedRecord]
    scope_kind: ScopeKind = "user"
    references: tuple[Reference, ...] = ()
    # Without a rule, every reader of the scope may write.
    write_rule: WriteRule | None = None
    # Holds a file path or a list of file paths.
    file_column: str | None = None
    # Set on insert to the id of the pushing user.
    author_column: str | None = None
    # Set on insert to the server time.
    arrival_time_column: str | None = None
    # Further columns that an update cannot change.
    immutable_columns: tuple[str, ...] = ()

    @cached_property
    def sql_table(self) -> Table:
        return Model.metadata.tables[self.model.__tablename__]

    @cached_property
    def adapter(self) -> TypeAdapter[SyncedRecord]:
        return TypeAdapter(self.schema)

    @cached_property
    def field_names_by_column(self) -> dict[str, str]:
        """The record's columns, mapped to their camelCase API names."""
        return {column: to_camel(column) for column in self.schema.model_fields}

    @cached_property
    def updatable_columns_by_field_name(self) -> dict[str, str]:
        fixed_columns = {
            *SyncedRecord.model_fields,
            *self.immutable_columns,
            "club_id",
            self.author_column,
            self.arrival_time_column,
        }
        return {
            field_name: column
            for column, field_name in self.field_names_by_column.items()
            if column not in fixed_columns
        }

    def get_parent_id(self, row: Row) -> UUID | None:
        parent_ids = (row.get(item.column) for item in self.references if item.is_parent)
        return next((parent_id for parent_id in parent_ids if parent_id is not None), None)

    def get_file_paths(self, row: Row) -> list[str]:
        value = row.get(self.file_column) if self.file_column else None
        if value is None:
            return []
        return value if isinstance(value, list) else [value]
