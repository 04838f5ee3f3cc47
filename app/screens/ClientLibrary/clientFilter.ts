import type { Client, Difficulty } from "@/services/api/types"

/** An absent field matches every client. */
export interface ClientFilter {
  difficulty?: Difficulty
  topic?: string
}

export function filterClients(clients: Client[], { difficulty, topic }: ClientFilter): Client[] {
  return clients
    .filter((client) => !difficulty || client.difficulty === difficulty)
    .filter((client) => !topic || client.topic === topic)
}

export function listTopics(clients: Client[]): string[] {
  return Array.from(new Set(clients.map(({ topic }) => topic))).sort()
}
