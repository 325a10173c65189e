from datetime import timedelta

from tests.support.factories import end_trial


def run_grant(app, email):
    return app.test_cli_runner().invoke(args=["billing", "grant", email, "--days", "30"])


def test_grant_activates_a_lapsed_account(app, client, user):
    end_trial(user)

    run_grant(app, user.email.upper())

    assert client.get("/profile").json["subscriptionStatus"] == "active"


def test_second_grant_extends_the_first(app, user):
    run_grant(app, user.email)
    first_expiry = user.subscription_expires_at

    run_grant(app, user.email)

    assert user.subscription_expires_at == first_expiry + timedelta(days=30)


def test_unknown_email_fails_with_a_message(app):
    result = run_grant(app, "nobody@example.com")

    assert result.exit_code == 1
    assert "No account has email 'nobody@example.com'" in result.output
