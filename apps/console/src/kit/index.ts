export { fromNowText, serverNow } from '@/api/clock';
export { useAction, useMoney, usePages, useRead, type ItemOf } from '@/api/hooks';
export { Button } from './Button';
export { FormDialog, ReasonDialog } from './Dialogs';
export { AuthorisedFile, DownloadButton } from './Files';
export { DayBox, SearchBox, Tabs, useAddressValue } from './Filters';
export { Field, Form } from './Form';
export {
  DetailPanel,
  Facts,
  MemberLink,
  Page,
  Pill,
  Quote,
  Section,
  type ConsolePage,
} from './Page';
export { ReasonButton } from './ReasonButton';
export { Empty, Loaded } from './States';
export { ShowMore } from './ShowMore';
export { PagedTable, Table } from './Table';
