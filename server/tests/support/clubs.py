from dataclasses import dataclass
from uuid import uuid4

from tests.support.api_user import ApiUser, register_user


def build_club(**fields):
    return {"id": str(uuid4()), "name": "Dirt Dogs", "currency": "EUR", **fields}


def join_club(user, invite_code):
    return user.send_request("POST", "/clubs/join", {"inviteCode": invite_code})


@dataclass
class ApiClub:
    """A club, managed through the API by the admin who created it."""

    id: str
    admin: ApiUser

    def get_invite_code(self):
        response = self.admin.send_request("GET", f"/clubs/{self.id}/invite-code")
        return response.raise_for_status().json()["inviteCode"]

    def get_member_path(self, user):
        return f"/clubs/{self.id}/members/{user.id}"

    def add_member(self, role="member", **registration_fields):
        user = register_user(self.admin.client, **registration_fields)
        join_club(user, self.get_invite_code()).raise_for_status()
        if role != "member":
            self.change_role(user, role).raise_for_status()
        return user

    def change_role(self, user, role):
        return self.admin.send_request("PATCH", self.get_member_path(user), {"role": role})

    def remove_member(self, user):
        return self.admin.send_request("DELETE", self.get_member_path(user))

    def insert_record(self, table, **fields):
        return self.admin.insert_record(table, clubId=self.id, **fields)


def create_club(admin):
    response = admin.send_request("POST", "/clubs", build_club())
    return ApiClub(response.raise_for_status().json()["id"], admin)


def leave_club(user, club):
    return user.send_request("DELETE", club.get_member_path(user))
