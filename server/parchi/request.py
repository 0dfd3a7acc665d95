from typing import Any

from flask import Request


class ApiRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> Any:
        """Read an absent body as `{}`, for calls whose fields are all optional."""
        if not self.get_data():
            return {}
        return super().on_json_loading_failed(e)
