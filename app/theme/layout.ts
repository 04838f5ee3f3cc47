export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32 } as const

export const radius = { sm: 8, md: 12, lg: 20, full: 999 } as const

export const sizes = { touchTarget: 44, control: 52 } as const
