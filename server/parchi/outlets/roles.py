from enum import StrEnum


class Role(StrEnum):
    OWNER = "owner"
    WAITER = "waiter"
    KITCHEN = "kitchen"
    COUNTER = "counter"


ALL_ROLES = tuple(Role)
# The roles that take orders and bill them.
SERVICE_ROLES = (Role.OWNER, Role.WAITER, Role.COUNTER)
