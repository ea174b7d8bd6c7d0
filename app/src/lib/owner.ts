export { ownerOf } from '@autocross/rules/account';
