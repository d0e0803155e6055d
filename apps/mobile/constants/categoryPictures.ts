import agriculture from '@/assets/categories/agriculture.png';
import daily from '@/assets/categories/daily.png';
import fashion from '@/assets/categories/fashion.png';
import handicraft from '@/assets/categories/handicraft.png';
import regional from '@/assets/categories/regional.png';

export const categoryPictures = { agriculture, daily, handicraft, fashion, regional };
