from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_sqlalchemy import SQLAlchemy

from parchi.models import Base

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
jwt = JWTManager()
mail = Mail()
# While Redis is down, each process counts requests in its own memory.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)
