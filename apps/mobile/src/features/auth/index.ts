export { CodeField } from './components/CodeField';
export { EmailField, NameField, NewPasswordField, PhoneField } from './components/Fields';
export { SendAgain } from './components/SendAgain';
