export { IssueScreen as default } from '@/features/issue/issue-screen';
