import { createServer, type Server } from "node:http"
import type { AddressInfo } from "node:net"
import sirv from "sirv"

/** Serves a folder to this machine alone. Port 0 takes any free one. */
export function serve(folder: string, port: number): Promise<{ server: Server; url: string }> {
    const server = createServer(sirv(folder, { dev: true }))
    return new Promise((resolve, reject) => {
        server.once("error", reject).listen(port, "127.0.0.1", () => resolve({ server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/` }))
    })
}
