export { IssueDetailScreen as default } from '@/features/movements/issue-detail-screen';
