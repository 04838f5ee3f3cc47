import { useQuery } from "@tanstack/react-query"

import { useServices } from "@/services/ServicesProvider"

/** The store's prices. The query fails when the store sells none of `productIds`. */
export function useStorePlans(productIds: string[]) {
  const { billing } = useServices()
  return useQuery({
    queryKey: ["storePlans", productIds],
    queryFn: async () => {
      const storePlans = await billing.getPlans(productIds)
      if (storePlans.length === 0) throw new Error(`The store has none of productIds=${productIds}`)
      return storePlans
    },
    staleTime: 0,
  })
}
