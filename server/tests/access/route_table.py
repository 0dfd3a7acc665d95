"""Who may call each route. It is independent of the routes' decorators, which it checks."""

from tests.access.route import Route

OWNER = ("owner",)
CASH = ("owner", "counter")
KITCHEN_AND_COUNTER = ("owner", "counter", "kitchen")
SERVICE = ("owner", "counter", "waiter")
EVERY_ROLE = ("owner", "counter", "waiter", "kitchen")

NAME = {"name": "Specials"}
REASON = {"reason": "Guest left"}
CATEGORY = {**NAME, "stationId": "<station>"}
ITEM = {
    **NAME,
    "categoryId": "<category>",
    "price": "90.00",
    "isVeg": True,
    "optionGroupIds": ["<option_group>"],
}
OPTION = {"name": "Half", "price": "0.00"}
TABLE = {"label": "T9", "seats": 2}
PRINTER = {**NAME, "host": "127.0.0.1", "port": 9101, "role": "kitchen", "stationId": "<station>"}
LINE = {"menuItemId": "<item>", "qty": 1, "optionIds": ["<option>"]}
NEW_LINES = {"lines": [{"id": "<new_line>", **LINE}]}
MOVED_LINES = {"lines": [{"lineId": "<line>", "qty": 1}]}
PAYMENT = {"id": "<new_payment>", "mode": "upi", "amount": "252.00"}

PUBLIC_ROUTES = [Route("GET /health"), Route("POST /auth/request-code"), Route("POST /auth/verify")]

# Open to every signed-in user, whatever their memberships.
USER_ROUTES = [
    Route("POST /auth/sign-out"),
    Route("GET /memberships"),
    Route("DELETE /memberships/<member>"),
    Route("POST /outlets"),
    Route("POST /outlets/join"),
]

# Open to every role, and to pending members, who wait on it for their approval.
SOCKET_ROUTE = Route("GET /ws", (*EVERY_ROLE, "pending"))

OUTLET_ROUTES = [
    Route("GET /sync", EVERY_ROLE),
    Route("GET /sync?since=0", EVERY_ROLE),
    Route("GET /outlets/<outlet>", EVERY_ROLE),
    Route("PATCH /outlets/<outlet>", OWNER, NAME),
    Route("POST /outlets/<outlet>/join-code", OWNER),
    Route("GET /members", OWNER),
    Route("PATCH /members/<member>", OWNER, {"role": "counter"}),
    # Menu, tables and printers
    Route("GET /stations", EVERY_ROLE),
    Route("POST /stations", OWNER, NAME),
    Route("PATCH /stations/<station>", OWNER, NAME),
    Route("DELETE /stations/<station>", OWNER),
    Route("GET /categories", EVERY_ROLE),
    Route("POST /categories", OWNER, CATEGORY),
    Route("PUT /categories/order", OWNER, {"categoryIds": ["<category>"]}),
    Route("PATCH /categories/<category>", OWNER, CATEGORY),
    Route("DELETE /categories/<category>", OWNER),
    Route("GET /option-groups", EVERY_ROLE),
    Route("POST /option-groups", OWNER, {**NAME, "options": [OPTION]}),
    Route(
        "PATCH /option-groups/<option_group>", OWNER, {"options": [{"id": "<option>", **OPTION}]}
    ),
    Route("DELETE /option-groups/<option_group>", OWNER),
    Route("GET /menu-items", EVERY_ROLE),
    Route("POST /menu-items", OWNER, ITEM),
    Route("PATCH /menu-items/<item>", OWNER, ITEM),
    Route("DELETE /menu-items/<item>", OWNER),
    Route("PUT /menu-items/<item>/availability", KITCHEN_AND_COUNTER, {"available": False}),
    Route("GET /menu-items/export", OWNER),
    Route("POST /menu-items/import", OWNER, csv_file=b"category,name,price,veg\nTea,Chai,20,yes"),
    Route("GET /tables", EVERY_ROLE),
    Route("POST /tables", OWNER, TABLE),
    Route("POST /tables/batch", OWNER, {"tables": [TABLE]}),
    Route("PATCH /tables/<table>", OWNER, TABLE),
    Route("DELETE /tables/<table>", OWNER),
    Route("GET /printers", EVERY_ROLE),
    Route("POST /printers", OWNER, PRINTER),
    Route("PATCH /printers/<printer>", OWNER, PRINTER),
    Route("DELETE /printers/<printer>", OWNER),
    Route("POST /printers/<printer>/status", EVERY_ROLE, {"status": "ready"}),
    # Orders
    Route("GET /orders", EVERY_ROLE),
    Route("GET /orders/<order>", EVERY_ROLE),
    Route("GET /order-suggestions", SERVICE),
    Route(
        "POST /orders",
        SERVICE,
        {"id": "<new_order>", "type": "dineIn", "tableId": "<table>", **NEW_LINES},
    ),
    Route("PATCH /orders/<order>", SERVICE, {"customerName": "Guest"}),
    Route("POST /orders/<unsent_order>/cancel", SERVICE),
    Route("PUT /orders/<order>/lines/<new_unsent_line>", SERVICE, LINE),
    Route(
        "DELETE /orders/<unsent_order>/lines/<unsent_line>?expectedVersion=<unsent_line_version>",
        SERVICE,
    ),
    Route(
        "POST /orders/<order>/lines/<line>/cancel",
        SERVICE,
        {"kotId": "<new_kot>", "qty": 1, **REASON},
    ),
    Route("POST /orders/<order>/move", SERVICE, {"tableId": "<table>"}),
    Route("POST /orders/<order>/move-lines", SERVICE, {"tableId": "<table>", **MOVED_LINES}),
    Route("POST /orders/<order>/split", SERVICE, {"id": "<new_order>", **MOVED_LINES}),
    # KOTs
    Route(
        "POST /orders/<order>/kots",
        SERVICE,
        {"id": "<new_kot>", "stationId": "<station>", **NEW_LINES},
    ),
    Route("GET /kots", EVERY_ROLE),
    Route("GET /kots/<kot>", EVERY_ROLE),
    Route("PATCH /kots/<kot>", KITCHEN_AND_COUNTER, {"status": "ready"}),
    Route("POST /kots/<kot>/claim-print", EVERY_ROLE, {"printerIds": ["<printer>"]}),
    Route(
        "POST /kots/<kot>/print-results",
        EVERY_ROLE,
        {"results": [{"printerId": "<printer>", "outcome": "printed", "printerStatus": "ready"}]},
    ),
    Route("POST /kots/<kot>/reprint", EVERY_ROLE),
    # Bills
    Route("GET /orders/<order>/bill-preview", SERVICE),
    Route("POST /orders/<order>/bill", SERVICE, {"id": "<new_bill>"}),
    Route("GET /bills", SERVICE),
    Route("GET /bills?date=2020-01-01", CASH),
    Route("GET /bills/day-totals", CASH),
    Route("GET /bills/<bill>", SERVICE),
    Route("POST /bills/<bill>/payments", SERVICE, {"payments": [PAYMENT]}),
    Route(
        "POST /bills/<settled_bill>/payments/<payment>/correct",
        OWNER,
        {"id": "<new_payment>", "mode": "upi", **REASON},
    ),
    Route("POST /bills/<bill>/void", OWNER, REASON),
    Route("POST /bills/<bill>/write-off", OWNER, REASON),
    Route("POST /bills/<bill>/claim-print", SERVICE, {"printerIds": ["<counter_printer>"]}),
    Route(
        "POST /bills/<bill>/print-results",
        SERVICE,
        {"results": [{"printerId": "<counter_printer>", "outcome": "printed"}]},
    ),
    Route("POST /bills/<bill>/reprint", SERVICE),
    # Reports and day close
    Route("GET /sales-summary", OWNER),
    Route("GET /reports/payments", OWNER),
    Route("GET /reports/payments/export", OWNER),
    Route("GET /audit-entries", OWNER),
    Route(
        "POST /cash-movements",
        CASH,
        {"id": "<new_cash_movement>", "direction": "in", "amount": "50.00", **REASON},
    ),
    Route("GET /day-closes", CASH),
    Route("GET /day-closes/preview", CASH),
    Route("GET /day-closes/<day_close>", CASH),
    Route(
        "POST /day-closes",
        CASH,
        {
            "id": "<new_day_close>",
            "businessDate": "<business_date>",
            "openingCash": "0.00",
            "countedCash": "252.00",
        },
    ),
]
