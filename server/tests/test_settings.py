import pytest

from dawnleaf.production import create_production_services

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://database.invalid/dawnleaf",
    "REDIS_URL": "redis://redis.invalid",
    "SECRET_KEY": "k" * 32,
    "SMTP_HOST": "smtp.invalid",
    "SMTP_SENDER": "Dawnleaf <hello@example.com>",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for variable_name, value in ENVIRONMENT.items():
        monkeypatch.setenv(variable_name, value)


@pytest.mark.parametrize("variable_name", ENVIRONMENT)
def test_missing_setting_stops_start_up_with_its_name(monkeypatch, variable_name):
    monkeypatch.delenv(variable_name)

    with pytest.raises(SystemExit, match=f"{variable_name}: Field required"):
        create_production_services()


@pytest.mark.parametrize("variable_name", ENVIRONMENT)
def test_empty_setting_counts_as_missing(monkeypatch, variable_name):
    monkeypatch.setenv(variable_name, "")

    with pytest.raises(SystemExit, match=f"{variable_name}: Field required"):
        create_production_services()


@pytest.mark.parametrize("variable_name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY"])
def test_invalid_setting_is_named_without_its_value(monkeypatch, variable_name):
    monkeypatch.setenv(variable_name, "private-value")

    with pytest.raises(SystemExit, match=variable_name) as exit_info:
        create_production_services()

    assert "private-value" not in str(exit_info.value)
