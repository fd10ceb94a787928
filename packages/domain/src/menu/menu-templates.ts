import type { Course, ItemCategory } from '../item';

export interface TemplateItem {
  name: string;
  unit?: string;
  /** Absent for food of the default size. */
  servingCountPerUnit?: number;
  /** Planned servings per person; 1 when absent. Within a course, or the drinks, the sum is at least 1. */
  servingRatio?: number;
}

export interface MenuTemplate {
  label: string;
  itemsByGroup: Partial<Record<Course | ItemCategory, TemplateItem[]>>;
}

const TABLEWARE: TemplateItem[] = [
  { name: 'Plates and cutlery', unit: 'packs', servingCountPerUnit: 24 },
  { name: 'Cups and napkins', unit: 'packs', servingCountPerUnit: 24 },
];
const ICE: TemplateItem = { name: 'Ice', unit: 'bags', servingCountPerUnit: 12 };

export const MENU_TEMPLATE_IDS = [
  'potluckDinner',
  'barbecue',
  'brunch',
  'picnic',
  'holidayFeast',
  'childrensParty',
] as const;
export type MenuTemplateId = (typeof MENU_TEMPLATE_IDS)[number];

export const MENU_TEMPLATES: Record<MenuTemplateId, MenuTemplate> = {
  potluckDinner: {
    label: 'Potluck dinner',
    itemsByGroup: {
      appetizer: [{ name: 'Dips and nibbles', servingCountPerUnit: 12 }],
      main: [{ name: 'Main dishes' }],
      side: [
        { name: 'Salads', servingRatio: 0.6 },
        { name: 'Hot sides', servingRatio: 0.6 },
        { name: 'Bread', unit: 'loaves', servingRatio: 0.6 },
      ],
      dessert: [{ name: 'Cakes and sweets' }],
      drink: [{ name: 'Soft drinks', unit: 'bottles', servingCountPerUnit: 6 }],
      supplies: TABLEWARE,
    },
  },
  barbecue: {
    label: 'Barbecue',
    itemsByGroup: {
      appetizer: [{ name: 'Chips and salsa', servingCountPerUnit: 12 }],
      main: [
        { name: 'Burgers and buns', unit: 'packs', servingRatio: 0.6 },
        { name: 'Sausages', unit: 'packs', servingRatio: 0.4 },
        { name: 'Vegetable skewers', unit: 'trays', servingRatio: 0.3 },
      ],
      side: [
        { name: 'Potato salad', servingRatio: 0.6 },
        { name: 'Coleslaw', servingRatio: 0.5 },
        { name: 'Corn on the cob', unit: 'dozen', servingCountPerUnit: 12, servingRatio: 0.6 },
      ],
      dessert: [{ name: 'Watermelon', servingCountPerUnit: 16 }],
      drink: [{ name: 'Cold drinks', unit: 'packs', servingCountPerUnit: 6 }],
      supplies: [{ name: 'Charcoal', unit: 'bags', servingCountPerUnit: 24 }, ICE, ...TABLEWARE],
    },
  },
  brunch: {
    label: 'Brunch',
    itemsByGroup: {
      main: [
        { name: 'Quiche or frittata', servingRatio: 0.6 },
        { name: 'Bagels and spreads', unit: 'dozen', servingCountPerUnit: 12, servingRatio: 0.5 },
      ],
      side: [
        { name: 'Fruit salad', servingRatio: 0.6 },
        { name: 'Breakfast potatoes', servingRatio: 0.6 },
      ],
      dessert: [{ name: 'Pastries', unit: 'dozen', servingCountPerUnit: 12 }],
      drink: [
        { name: 'Coffee', unit: 'pots', servingCountPerUnit: 10, servingRatio: 0.8 },
        { name: 'Orange juice', unit: 'cartons', servingCountPerUnit: 8, servingRatio: 0.6 },
      ],
    },
  },
  picnic: {
    label: 'Picnic',
    itemsByGroup: {
      appetizer: [{ name: 'Cheese and crackers', servingCountPerUnit: 12 }],
      main: [{ name: 'Sandwiches and wraps', unit: 'platters' }],
      side: [
        { name: 'Pasta salad', servingRatio: 0.6 },
        { name: 'Fresh fruit', servingRatio: 0.6 },
      ],
      dessert: [{ name: 'Cookies or brownies', unit: 'batches', servingCountPerUnit: 12 }],
      drink: [
        { name: 'Lemonade', unit: 'bottles', servingCountPerUnit: 6, servingRatio: 0.6 },
        { name: 'Water', unit: 'jugs', servingCountPerUnit: 8 },
      ],
      supplies: [{ name: 'Blankets', servingCountPerUnit: 5 }, ...TABLEWARE],
    },
  },
  holidayFeast: {
    label: 'Holiday feast',
    itemsByGroup: {
      appetizer: [{ name: 'Cheese board', servingCountPerUnit: 12 }],
      main: [{ name: 'Roast turkey', servingCountPerUnit: 14 }],
      side: [
        { name: 'Stuffing', servingRatio: 0.6 },
        { name: 'Mashed potatoes and gravy', servingRatio: 0.6 },
        { name: 'Green beans', servingRatio: 0.3 },
        { name: 'Cranberry sauce', servingRatio: 0.3 },
        { name: 'Dinner rolls', unit: 'dozen', servingCountPerUnit: 12 },
      ],
      dessert: [{ name: 'Pies' }],
      drink: [
        { name: 'Sparkling cider', unit: 'bottles', servingCountPerUnit: 4, servingRatio: 0.6 },
        { name: 'Wine', unit: 'bottles', servingCountPerUnit: 4, servingRatio: 0.6 },
      ],
      supplies: [{ name: 'Containers for leftovers', unit: 'packs', servingCountPerUnit: 24 }],
    },
  },
  childrensParty: {
    label: "Children's party",
    itemsByGroup: {
      main: [{ name: 'Pizzas', servingCountPerUnit: 4 }],
      side: [
        { name: 'Fruit and vegetable sticks', unit: 'platters', servingRatio: 0.6 },
        { name: 'Popcorn', unit: 'bags', servingRatio: 0.6 },
      ],
      dessert: [{ name: 'Party cake', servingCountPerUnit: 24 }],
      drink: [{ name: 'Juice boxes', unit: 'packs', servingCountPerUnit: 8 }],
      supplies: [{ name: 'Balloons', unit: 'packs', servingCountPerUnit: 24 }, ...TABLEWARE],
    },
  },
};
