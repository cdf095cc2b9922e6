"""A loopback FCM, with the token endpoint for its service account."""

from secrets import token_hex
from typing import Annotated, Literal

import jwt
from fastapi import FastAPI, Form, Request
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field, ValidationError

PROJECT_ID = "daycatch-test"
CLIENT_EMAIL = "sender@daycatch-test.example"
MAX_PAYLOAD_BYTES = 4096


class AndroidConfig(BaseModel, extra="forbid"):
    priority: Literal["normal", "high"]
    ttl: str = Field(pattern=r"^\d+s$")
    notification: dict[Literal["channel_id", "tag"], str]


class Message(BaseModel, extra="forbid"):
    token: str
    notification: dict[Literal["title", "body"], str]
    data: dict[str, str]
    android: AndroidConfig


class FcmServer:
    """`errors` holds the status and errorCode of the next responses."""

    def __init__(self, public_key):
        self.errors = []
        self.deliveries = []
        self.access_tokens = []
        self.is_key_disabled = False
        self._public_key = jwt.Key.load(public_key, "RS256")
        self.app = FastAPI()
        self.app.post("/token")(self._issue_token)
        self.app.post(f"/v1/projects/{PROJECT_ID}/messages:send")(self._receive_push)

    async def _issue_token(
        self,
        grant_type: Annotated[Literal["urn:ietf:params:oauth:grant-type:jwt-bearer"], Form()],
        assertion: Annotated[str, Form()],
    ):
        audience = "https://oauth2.googleapis.com/token"
        claims = jwt.decode(
            assertion, self._public_key, ["RS256"], audience=audience, issuer=CLIENT_EMAIL
        )
        if self.is_key_disabled or not claims["scope"].endswith("/auth/firebase.messaging"):
            return JSONResponse({"error": "invalid_grant"}, 400)
        self.access_tokens.append(token_hex())
        return {"access_token": self.access_tokens[-1], "expires_in": 3599, "token_type": "Bearer"}

    async def _receive_push(self, request: Request):
        if request.headers["authorization"].removeprefix("Bearer ") not in self.access_tokens:
            return _build_error(401, None)
        if self.errors:
            return _build_error(*self.errors.pop(0))
        if len(await request.body()) > MAX_PAYLOAD_BYTES:
            return _build_error(400, "INVALID_ARGUMENT")
        try:
            self.deliveries.append(Message.model_validate((await request.json())["message"]))
        except ValidationError:
            return _build_error(400, "INVALID_ARGUMENT")
        return {"name": f"projects/{PROJECT_ID}/messages/{len(self.deliveries)}"}


def _build_error(status, error_code):
    error = {"code": status, "message": "Request failed."}
    if error_code:
        detail_type = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
        error["details"] = [{"@type": detail_type, "errorCode": error_code}]
    return JSONResponse({"error": error}, status)
