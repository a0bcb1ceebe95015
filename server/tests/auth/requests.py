EMAIL = "reader@example.com"
PASSWORD = "correct horse battery"


def sign_up(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/signin", json={"email": email, "password": password})


def fail_sign_in(client, *, attempt_count, email=EMAIL):
    for _ in range(attempt_count):
        sign_in(client, email=email, password="incorrect")


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def build_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}
