from uuid import uuid4


def register_device(user, platform="ios", token=None):
    token = token or uuid4().hex
    user.send_request("POST", "/devices", {"token": token, "platform": platform}).raise_for_status()
    return token
