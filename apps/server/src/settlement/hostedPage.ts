import { formatYen, type Language } from '@marketplace/contract';
import type { FastifyReply } from 'fastify';
import { loadOrder } from '../orders/orders';
import { askProvider } from '../orders/paymentStatus';
import { findAttemptByPage, startAttempt } from '../payments/attempts';
import type { AttemptRow } from '../payments/tables';
import type { Context } from '../platform/context';
import { html, sendPage } from '../platform/html';
import type { Route } from '../platform/route';

type Outcome = 'paid' | 'pending' | 'failed' | 'cancelled' | 'expired' | 'unavailable';

const wording: Record<Language, Record<Outcome, [string, string]> & { close: string }> = {
  vi: {
    paid: ['Đã thanh toán', 'Chúng tôi giữ tiền cho đến khi bạn nhận được hàng.'],
    pending: ['Đang xác nhận thanh toán', 'Đơn hàng sẽ tự cập nhật khi có kết quả.'],
    failed: [
      'Thanh toán không thành công',
      'Bạn chưa bị trừ tiền. Bạn có thể thử lại từ đơn hàng.',
    ],
    cancelled: ['Đã hủy thanh toán', 'Bạn chưa bị trừ tiền. Bạn có thể thử lại từ đơn hàng.'],
    expired: ['Liên kết đã hết hạn', 'Hãy mở đơn hàng để xem tình trạng.'],
    unavailable: [
      'Hiện chưa thể thanh toán',
      'Bên thanh toán không phản hồi. Hãy tải lại trang sau ít phút.',
    ],
    close: 'Hãy đóng trang này để quay lại ứng dụng.',
  },
  ja: {
    paid: ['お支払いが完了しました', '代金は商品が届くまで運営がお預かりします。'],
    pending: ['お支払いを確認しています', '結果がわかり次第、注文画面に反映されます。'],
    failed: ['お支払いができませんでした', '代金は請求されていません。注文画面からやり直せます。'],
    cancelled: ['お支払いを中止しました', '代金は請求されていません。注文画面からやり直せます。'],
    expired: ['リンクの有効期限が切れています', '注文画面で状況をご確認ください。'],
    unavailable: [
      'ただいまお支払いができません',
      '決済事業者から応答がありません。しばらくしてからページを再読み込みしてください。',
    ],
    close: 'このページを閉じて、アプリにお戻りください。',
  },
  en: {
    paid: ['Payment received', 'We hold the money until the goods reach you.'],
    pending: ['Confirming your payment', 'Your order will update as soon as we know.'],
    failed: ['The payment failed', 'You have not been charged. You can try again from your order.'],
    cancelled: [
      'Payment cancelled',
      'You have not been charged. You can try again from your order.',
    ],
    expired: ['This link has expired', 'Open your order to see where it stands.'],
    unavailable: [
      'Payment is unavailable just now',
      'The provider did not answer. Reload this page in a moment.',
    ],
    close: 'Close this page to return to the app.',
  },
};

function showOutcome(reply: FastifyReply, outcome: Outcome, attempt: AttemptRow | undefined) {
  const language = attempt?.language ?? 'en';
  const [title, text] = wording[language][outcome];
  const summary =
    attempt &&
    outcome !== 'expired' &&
    html`<section>
      <p>${attempt.description}</p>
      <p class="amount">${formatYen(attempt.amountJpy, language)}</p>
    </section>`;
  return sendPage(
    reply,
    language,
    title,
    html`<section>
        <h1>${title}</h1>
        <p>${text}</p>
        <p class="quiet">${wording[language].close}</p>
      </section>
      ${summary}`,
  );
}

async function outcomeOf(context: Context, attempt: AttemptRow | undefined): Promise<Outcome> {
  if (!attempt || attempt.state === 'closed' || attempt.expiresAt <= context.clock.now())
    return 'expired';
  if (attempt.state !== 'paid') return attempt.state === 'open' ? 'pending' : attempt.state;
  // Money that came too late is refunded, not held.
  return (await loadOrder(context, attempt.orderId)).paidAttemptId === attempt.id
    ? 'paid'
    : 'expired';
}

/** The link that the app opens. It leads to the provider's own page, so no card number comes here. */
export const hostedPageRoutes: Route = (app, context) => {
  const warn = (err: unknown) =>
    context.log.warn({ err }, 'A provider did not answer the hosted page');
  type ByToken = { Params: { token: string } };

  app.get<ByToken>('/pay/:token(^[\\w-]+$)', async ({ params }, reply) => {
    const attempt = await findAttemptByPage(context, params.token);
    const outcome = await outcomeOf(context, attempt);
    if (!attempt || outcome !== 'pending') return showOutcome(reply, outcome, attempt);
    const started = await startAttempt(context, attempt).catch(warn);
    return started?.url ? reply.redirect(started.url) : showOutcome(reply, 'unavailable', attempt);
  });

  // Coming back proves nothing: only the provider's answer can make the order paid.
  app.get<ByToken>('/pay/:token(^[\\w-]+$)/return', async ({ params }, reply) => {
    const before = await findAttemptByPage(context, params.token);
    if (before?.state === 'open') await askProvider(context, before).catch(warn);
    const attempt = await findAttemptByPage(context, params.token);
    return showOutcome(reply, await outcomeOf(context, attempt), attempt);
  });
};
