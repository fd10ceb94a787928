import type { AllergenDeclarations, Diet } from '@potluck/domain/dietary-needs';
import type { Course, ItemCategory } from '@potluck/domain/item';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ItemTables {
  item: {
    id: string;
    eventId: string;
    sortIndex: GeneratedAlways<string>;
    name: string;
    category: ItemCategory;
    quantityNeeded: number;
    course: Course | null;
    unit: Generated<string>;
    servingCountPerUnit: number | null;
    createdBy: string;
    createdAt: Date;
  };
  itemClaim: {
    itemId: string;
    participantId: string;
    quantity: number;
    dishName: Generated<string>;
    servingCountPerUnit: number | null;
    suitableDiets: Generated<Diet[]>;
    allergenDeclarations: Generated<AllergenDeclarations>;
    isEnteredByHost: Generated<boolean>;
    createdAt: Date;
  };
}
