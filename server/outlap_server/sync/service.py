from uuid import UUID

from outlap_server.database import Database
from outlap_server.errors import ApiError, ErrorCode
from outlap_server.settings import Settings
from outlap_server.sync.kinds import RECORD_KINDS
from outlap_server.sync.pull import pull_page
from outlap_server.sync.push import push_records
from outlap_server.sync.schemas import Records, SyncRequest, SyncResponse
from outlap_server.sync.store import open_record_store


def sync_records(
    database: Database, settings: Settings, user_id: UUID, request: SyncRequest
) -> SyncResponse:
    with open_record_store(database, user_id) as store:
        revision_before_push = store.user.revision
        if request.cursor > revision_before_push:
            raise ApiError(
                ErrorCode.CURSOR_AHEAD,
                f"The cursor {request.cursor} is past the account's revision"
                f" {revision_before_push}. Push every record again with cursor 0.",
            )
        push = push_records(store, request.records, settings.max_records_per_account)
        # The push's own revisions are left out: the phone has those records or their corrections.
        page = pull_page(store, request.cursor, revision_before_push)

    records = {
        kind: (page.records.get(kind, {}) | push.corrections[kind]).values()
        for kind in RECORD_KINDS
    }
    return SyncResponse(
        cursor=page.next_cursor or store.user.revision,
        has_more=page.next_cursor is not None,
        records=Records.from_kinds(records),
        rejected=push.rejected,
    )
