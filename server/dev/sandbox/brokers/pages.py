"""The HTML pages that the app's web view shows."""

import re
from html import escape
from pathlib import Path
from string import Template
from urllib.parse import urlencode

from starlette.requests import Request
from starlette.responses import HTMLResponse, RedirectResponse, Response

from dev.sandbox.brokers.broker import DEMO_USER_ID, SandboxBroker
from dev.sandbox.brokers.environment import REDIRECT_URL
from dev.sandbox.brokers.wire import require_valid_input

PAGE_TEMPLATE = Template(Path(__file__).with_name("page.html").read_text(encoding="utf-8"))
USER_ID_PATTERN = "[A-Za-z0-9]{1,32}"
LOGIN_FORM = f"""
<p>Any user ID opens a practice account with ₹10,00,000. No real money is involved.</p>
<form method="post">
  <label>User ID <input name="user_id" value="{DEMO_USER_ID}" pattern="{USER_ID_PATTERN}" required></label>
  <button>Log in</button>
</form>
"""
AUTHORISATION_FORM = """
<p>Allow your broker to debit the shares that you sell today. Any six digits work here.</p>
<form method="post">
  <label>CDSL TPIN <input name="tpin" inputmode="numeric" pattern="[0-9]{6}" required></label>
  <button>Authorise</button>
</form>
"""


def render_page(title: str, trusted_html: str = "") -> HTMLResponse:
    return HTMLResponse(PAGE_TEMPLATE.substitute(title=escape(title), content=trusted_html))


async def show_redirect_page(request: Request) -> Response:
    return render_page("Returning to Niyam")


async def handle_login(request: Request, broker: SandboxBroker, code_parameter: str, query: dict[str, str]) -> Response:
    """Show the login form or, once it is submitted, redirect with `query` and a login code."""
    if request.method == "GET":
        return render_page(f"Log in to {broker.name.title()}", LOGIN_FORM)
    user_id = str((await request.form()).get("user_id", ""))
    require_valid_input(re.fullmatch(USER_ID_PATTERN, user_id), "Invalid `user_id`.")
    code = broker.issue_login_code(user_id.upper())
    return RedirectResponse(f"{REDIRECT_URL}?{urlencode({**query, code_parameter: code})}", status_code=303)
