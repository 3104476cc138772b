async def list_accesses(member):
    records = (await member.client.get("/access-records")).json()["records"]
    return [(record["action"], record["resource"], record["resource_id"]) for record in records]
