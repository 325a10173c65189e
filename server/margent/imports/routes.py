from flask import Response

from margent.auth.access import create_api_blueprint, get_current_user
from margent.core.responses import create_empty_response, create_response
from margent.core.task_queue import enqueue_task
from margent.core.uploads import raise_upload_size_limit
from margent.imports import kindle_sync, service
from margent.imports.schemas import (
    ConfirmImportRequest,
    ImportForm,
    ImportJobResponse,
    ImportPath,
    KindleSyncRequest,
    KindleSyncResponse,
    LastKindleSyncResponse,
    RecentImportsResponse,
)
from margent.imports.tasks import advance_import_job

blueprint = create_api_blueprint("imports", tag="Imports")
blueprint.before_request(raise_upload_size_limit)
BLUEPRINTS = [blueprint]


@blueprint.post("/imports", responses={201: ImportJobResponse})
def create_import(form: ImportForm) -> Response:
    """Start an import from a file or a token

    Poll the job until its state is "preview", then confirm it.
    """
    job = service.create_job(get_current_user(), form)
    enqueue_task(advance_import_job, str(job.id))
    return create_response(ImportJobResponse.model_validate(job), 201)


@blueprint.get("/imports/recent", responses={200: RecentImportsResponse})
def list_recent_imports() -> Response:
    """List the latest imports of the last day"""
    jobs = service.list_recent_jobs(get_current_user())
    return create_response(RecentImportsResponse.model_validate({"results": jobs}))


@blueprint.get("/imports/<uuid:id>", responses={200: ImportJobResponse})
def get_import(path: ImportPath) -> Response:
    """Get an import"""
    job = service.get_job(get_current_user(), path.id)
    return create_response(ImportJobResponse.model_validate(job))


@blueprint.delete("/imports/<uuid:id>", responses={204: None})
def discard_import(path: ImportPath) -> Response:
    """Discard a previewed import and its upload"""
    service.discard_job(get_current_user(), path.id)
    return create_empty_response()


@blueprint.post("/imports/<uuid:id>/confirm", responses={200: ImportJobResponse})
def confirm_import(path: ImportPath, body: ConfirmImportRequest) -> Response:
    """Add a previewed import to the library"""
    job = service.confirm_job(get_current_user(), path.id, body.review_choice)
    enqueue_task(advance_import_job, str(job.id))
    return create_response(ImportJobResponse.model_validate(job))


@blueprint.post("/imports/kindle-sync", responses={200: KindleSyncResponse})
def sync_kindle_notebook(body: KindleSyncRequest) -> Response:
    """Add books from the Kindle notebook page, skipping duplicates"""
    sync = kindle_sync.apply_sync_request(get_current_user(), body)
    return create_response(KindleSyncResponse.model_validate(sync))


@blueprint.get("/imports/kindle-sync", responses={200: LastKindleSyncResponse})
def get_last_kindle_sync() -> Response:
    """Get the result of the last Kindle sync"""
    sync = kindle_sync.find_last_sync(get_current_user())
    return create_response(LastKindleSyncResponse.model_validate({"last_sync": sync}))
