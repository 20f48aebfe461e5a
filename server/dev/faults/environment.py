from pathlib import Path

from dev.ports import find_free_ports


def create_variables(output_directory: Path) -> dict[str, str]:
    """Return the addresses of a private stack. They replace the caller's, so that no other server is ever stopped."""
    api_port, postgres_port, redis_port, sandbox_port = find_free_ports(4)
    return {
        "API_PORT": str(api_port),
        "DATABASE_URL": f"postgres://postgres@127.0.0.1:{postgres_port}/postgres",
        "DEV_STATE_DIRECTORY": str(output_directory),
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "PYTHONUNBUFFERED": "1",
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
        "SANDBOX_PORT": str(sandbox_port),
        "SEED_MARKET_DATA": "true",
    }
