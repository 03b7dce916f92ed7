import type { RootStackParamList } from '@/navigation/routes';

// Types useNavigation() throughout the app.
declare global {
    namespace ReactNavigation {
        interface RootParamList extends RootStackParamList {}
    }
}
