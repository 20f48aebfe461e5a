async def receive_close_code(socket):
    return (await socket.receive_output(timeout=5))["code"]
