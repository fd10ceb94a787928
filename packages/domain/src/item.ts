export const ITEM_CATEGORIES = ['food', 'drink', 'supplies', 'other'] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export const COURSES = ['appetizer', 'main', 'side', 'dessert'] as const;
export type Course = (typeof COURSES)[number];
