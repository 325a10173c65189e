from tests.support.factories import create_tag


def test_new_name_creates_a_tag(client):
    response = client.post("/tags", json={"name": " stoicism "})

    assert (response.status_code, response.json["name"]) == (201, "stoicism")


def test_name_in_another_case_returns_the_existing_tag(client, user):
    tag = create_tag(user, "stoicism")

    response = client.post("/tags", json={"name": "Stoicism"})

    assert (response.status_code, response.json["id"]) == (200, str(tag.id))


def test_renaming_to_an_existing_name_returns_the_merge_target(client, user):
    target, tag = create_tag(user, "stoicism"), create_tag(user, "stoics")

    response = client.patch(f"/tags/{tag.id}", json={"name": "stoicism"})

    assert response.json["id"] == str(target.id)


def test_deleted_tag_is_not_listed(client, user):
    client.delete(f"/tags/{create_tag(user).id}")

    assert client.get("/tags").json == {"results": [], "nextCursor": None}
