from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

seeded = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=150,
    suppress_health_check=[HealthCheck.too_slow],
)

# Small amounts exercise rounding; large ones exercise precision.
amounts = st.decimals(0, 5, places=2) | st.decimals(0, 10**10, places=2)
