from fastapi import APIRouter

from akilda.dependencies import SettingsDep
from akilda.uploads import service
from akilda.uploads.dependencies import MEGABYTE, FileDep, describe_upload
from akilda.uploads.schemas import UploadedMedia

router = APIRouter(prefix="/uploads", tags=["uploads"])


@router.post("/image", **describe_upload(10 * MEGABYTE))
def upload_image(file: FileDep, settings: SettingsDep) -> UploadedMedia:
    return service.store_image(settings.media_directory, file.file)


@router.post("/audio", **describe_upload(50 * MEGABYTE))
def upload_audio(file: FileDep, settings: SettingsDep) -> UploadedMedia:
    return service.store_audio(settings.media_directory, file.file)


@router.post("/video", **describe_upload(200 * MEGABYTE))
def upload_video(file: FileDep, settings: SettingsDep) -> UploadedMedia:
    return service.store_video(settings.media_directory, file.file)
