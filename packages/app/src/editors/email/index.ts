export { EmailAddressForm } from './EmailAddressForm';
export { EmailCodeForm } from './EmailCodeForm';
