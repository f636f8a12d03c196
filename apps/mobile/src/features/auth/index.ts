export { CodeField } from './components/CodeField';
export { EmailReminder, useNeedsEmail } from './components/EmailReminder';
export { EmailField, NameField, NewPasswordField, PhoneField } from './components/Fields';
export { SendAgain } from './components/SendAgain';
export { announceSavedPassword } from './savedPassword';
export { waitingEmail } from './waitingEmail';
