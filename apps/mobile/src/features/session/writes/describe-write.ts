import type { EventWrite } from '../../../sync/outbox/event-writes';

interface WriteDescription {
  subject: string;
  /** What the user typed and would otherwise lose. */
  typedText?: string;
}

export function describeWrite({
  endpointName,
  request,
  itemName = 'an item',
}: EventWrite): WriteDescription {
  switch (endpointName) {
    case 'setRsvp':
      return { subject: 'Your answer', typedText: request.body.dietaryNote };
    case 'confirmScheduleChange':
      return { subject: 'Confirming the change' };
    case 'createItem':
      return { subject: `Adding ${request.body.name}` };
    case 'updateItem':
      return {
        subject: `Your change to ${itemName}`,
        typedText: request.body.name === itemName ? undefined : request.body.name,
      };
    case 'deleteItem':
      return { subject: `Deleting ${itemName}` };
    case 'setItemClaim':
      return {
        subject: request.body.quantity > 0 ? `Bringing ${itemName}` : `Giving up ${itemName}`,
        typedText: request.body.dishName,
      };
    case 'sendMessage':
      return { subject: 'Your message', typedText: request.body.body };
  }
}
