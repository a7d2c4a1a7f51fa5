"""Every synced table. Push, pull, cascade, export and purge are generic over this list."""

from rostrum.models import accounts, clubs, garage, racing
from rostrum.sync import write_rules
from rostrum.sync.declarations import Reference, SyncedTable
from rostrum.sync.records import accounts as account_records
from rostrum.sync.records import clubs as club_records
from rostrum.sync.records import garage as garage_records
from rostrum.sync.records import racing as racing_records

USERS = SyncedTable(
    name="users",
    model=accounts.User,
    schema=account_records.UserRecord,
    write_rule=write_rules.allow_updates,
    immutable_columns=("email", "deletion_requested_at"),
)
CARS = SyncedTable(
    name="cars",
    model=garage.Car,
    schema=garage_records.CarRecord,
    file_column="photo_paths",
    author_column="owner_id",
)
MAINTENANCE_LOGS = SyncedTable(
    name="maintenanceLogs",
    model=garage.MaintenanceLog,
    schema=garage_records.MaintenanceLogRecord,
    references=(Reference("car_id", CARS, is_parent=True),),
    file_column="photo_paths",
)
SETUPS = SyncedTable(
    name="setups",
    model=garage.Setup,
    schema=garage_records.SetupRecord,
    references=(Reference("car_id", CARS, is_parent=True),),
)
GEAR_ITEMS = SyncedTable(
    name="gearItems",
    model=garage.GearItem,
    schema=garage_records.GearItemRecord,
    file_column="photo_path",
    author_column="owner_id",
    immutable_columns=("code",),
)
REMINDERS = SyncedTable(
    name="reminders",
    model=garage.Reminder,
    schema=garage_records.ReminderRecord,
    references=(
        Reference("car_id", CARS, is_parent=True),
        Reference("gear_id", GEAR_ITEMS, is_parent=True),
        Reference("log_id", MAINTENANCE_LOGS),
    ),
    author_column="owner_id",
)
RACE_EVENTS = SyncedTable(
    name="raceEvents",
    model=racing.RaceEvent,
    schema=racing_records.RaceEventRecord,
    references=(Reference("car_id", CARS), Reference("setup_id", SETUPS)),
    author_column="owner_id",
)
CHECKLIST_TEMPLATES = SyncedTable(
    name="checklistTemplates",
    model=racing.ChecklistTemplate,
    schema=racing_records.ChecklistTemplateRecord,
)
CHECKLIST_ITEMS = SyncedTable(
    name="checklistItems",
    model=racing.ChecklistItem,
    schema=racing_records.ChecklistItemRecord,
    references=(
        Reference("event_id", RACE_EVENTS, is_parent=True),
        Reference("template_id", CHECKLIST_TEMPLATES, is_parent=True),
    ),
)
TIMING_SESSIONS = SyncedTable(
    name="timingSessions",
    model=racing.TimingSession,
    schema=racing_records.TimingSessionRecord,
    references=(
        Reference("event_id", RACE_EVENTS, is_parent=True),
        Reference("car_id", CARS),
        Reference("setup_id", SETUPS),
    ),
)
LAPS = SyncedTable(
    name="laps",
    model=racing.Lap,
    schema=racing_records.LapRecord,
    references=(Reference("session_id", TIMING_SESSIONS, is_parent=True, max_child_count=5000),),
    immutable_columns=("session_id",),
)
CLUBS = SyncedTable(
    name="clubs",
    model=clubs.Club,
    schema=club_records.ClubRecord,
    scope_kind="club",
    write_rule=write_rules.allow_admin_updates,
    author_column="created_by",
    immutable_columns=("currency",),
)
MEMBERSHIPS = SyncedTable(
    name="memberships",
    model=clubs.Membership,
    schema=club_records.MembershipRecord,
    scope_kind="club",
    write_rule=write_rules.deny_all,
)
CLUB_EVENTS = SyncedTable(
    name="clubEvents",
    model=clubs.ClubEvent,
    schema=club_records.ClubEventRecord,
    scope_kind="club",
    write_rule=write_rules.allow_admins,
)
RSVPS = SyncedTable(
    name="rsvps",
    model=clubs.Rsvp,
    schema=club_records.RsvpRecord,
    scope_kind="club",
    references=(Reference("club_event_id", CLUB_EVENTS, is_parent=True),),
    write_rule=write_rules.allow_own_rsvp,
    author_column="user_id",
    immutable_columns=("club_event_id",),
)
LEDGER_ENTRIES = SyncedTable(
    name="ledgerEntries",
    model=clubs.LedgerEntry,
    schema=club_records.LedgerEntryRecord,
    scope_kind="ledger",
    author_column="created_by",
)
CLUB_DOCUMENTS = SyncedTable(
    name="clubDocuments",
    model=clubs.ClubDocument,
    schema=club_records.ClubDocumentRecord,
    scope_kind="club",
    write_rule=write_rules.allow_admins,
    file_column="path",
    author_column="uploaded_by",
)
CLUB_TASKS = SyncedTable(
    name="clubTasks",
    model=clubs.ClubTask,
    schema=club_records.ClubTaskRecord,
    scope_kind="club",
    write_rule=write_rules.allow_task_changes,
)
MESSAGES = SyncedTable(
    name="messages",
    model=clubs.Message,
    schema=club_records.MessageRecord,
    scope_kind="club",
    write_rule=write_rules.allow_author_and_admin_deletes,
    file_column="photo_path",
    author_column="author_id",
    arrival_time_column="sent_at",
    immutable_columns=("text",),
)

# In dependency order: a table follows the tables that it refers to.
SYNCED_TABLES = (
    USERS,
    CARS,
    MAINTENANCE_LOGS,
    SETUPS,
    GEAR_ITEMS,
    REMINDERS,
    RACE_EVENTS,
    CHECKLIST_TEMPLATES,
    CHECKLIST_ITEMS,
    TIMING_SESSIONS,
    LAPS,
    CLUBS,
    MEMBERSHIPS,
    CLUB_EVENTS,
    RSVPS,
    LEDGER_ENTRIES,
    CLUB_DOCUMENTS,
    CLUB_TASKS,
    MESSAGES,
)
TABLES_BY_NAME = {table.name: table for table in SYNCED_TABLES}
INCOMING_REFERENCES = {
    target: [
        (table, reference)
        for table in SYNCED_TABLES
        for reference in table.references
        if reference.target is target
    ]
    for target in SYNCED_TABLES
}
