from flask.testing import FlaskClient

from margent.core.database import db


class ApiClient(FlaskClient):
    """A test client whose requests have their own database session, as in production."""

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **{"buffered": True, **kwargs})
        db.session.expire_all()
        return response

    def set_token(self, token):
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
