export { HistoryScreen as default } from '@/components/assistant/history/history-screen';
