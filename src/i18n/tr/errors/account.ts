export const accountErrors = { invalidCredentials: 'Okul kodu, kullanıcı adı ya da şifre hatalı.' };
