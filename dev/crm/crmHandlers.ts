import type {
  CrmInput,
  CrmOperationName,
  CrmResponse,
} from '../../server/src/gateways/crm/operations';

export type CrmHandlers = {
  [Name in CrmOperationName]: (input: CrmInput<Name>) => CrmResponse<Name>;
};
