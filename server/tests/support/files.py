def upload_photo(user, **form_fields):
    return user.upload_file(**form_fields).raise_for_status().json()["path"]


def get_file_id(path):
    return path.removeprefix("files/")


def has_content(settings, path):
    return (settings.file_directory / get_file_id(path)).exists()
