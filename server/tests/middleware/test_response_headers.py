async def test_a_response_with_member_data_is_never_cached(member):
    response = await member.client.get("/account")

    assert response.headers["Cache-Control"] == "no-store"
